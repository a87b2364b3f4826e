import {
    loanStanding,
    type Day,
    type Instalment,
    type Ledger,
    type Loan,
} from "@loan-account/core";
import { memo } from "react";

import { balanceCurve } from "../../utils/balanceCurve";
import { BalanceChart } from "./BalanceChart";
import { LoanHistory } from "./LoanHistory";
import { OwedCard } from "./OwedCard";
import { PaidCard } from "./PaidCard";
import { TermsCard } from "./TermsCard";

interface LoanBreakdownProps {
    loan: Loan;
    today: Day;
    ledger: Ledger | undefined;
    instalments: Instalment[] | undefined;
    onAskToClose: () => void;
}

/** The cards that explain a balance. Only the chart and the history need more than the loan. */
export const LoanBreakdown = memo(function LoanBreakdown({
    loan,
    today,
    ledger,
    instalments,
    onAskToClose,
}: LoanBreakdownProps) {
    return (
        <>
            <OwedCard
                loan={loan}
                standing={loanStanding(loan, today)}
                onAskToClose={onAskToClose}
            />
            <PaidCard loan={loan} />
            {ledger && instalments ? (
                <BalanceChart
                    loan={loan}
                    curve={balanceCurve(loan, ledger.payments, instalments, today)}
                />
            ) : null}
            <TermsCard loan={loan} />
            {ledger ? <LoanHistory events={ledger.history} /> : null}
        </>
    );
});
