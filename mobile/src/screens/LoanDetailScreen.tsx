import { formatRupees, isOpenLoan, loanStanding } from "@loan-account/core";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileText from "lucide-react-native/icons/file-text";
import ReceiptIndianRupee from "lucide-react-native/icons/receipt-indian-rupee";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRefreshOnFocus } from "../api";
import { useInstalments, useLedger, useLoan } from "../api/loans";
import { together } from "../api/together";
import { DetailFrame } from "../components/DetailFrame";
import { BalanceCard } from "../components/loans/BalanceCard";
import { BalanceChart } from "../components/loans/BalanceChart";
import { LoanHistory } from "../components/loans/LoanHistory";
import { LoanTiles } from "../components/loans/LoanTiles";
import { OwedCard } from "../components/loans/OwedCard";
import { PaidCard } from "../components/loans/PaidCard";
import { PayAction } from "../components/loans/PayAction";
import { TermsCard } from "../components/loans/TermsCard";
import { useLoanName } from "../components/loans/useLoanName";
import { Notice } from "../components/Notice";
import { QueryPlaceholder, SavedDataNotice } from "../components/QueryView";
import { SectionHeading } from "../components/SectionHeading";
import { SettingsRow } from "../components/SettingsRow";
import type { StackProps } from "../navigation/routes";
import { useToday } from "../session";
import { space } from "../theme";
import { balanceCurve } from "../utils/balanceCurve";

const LINKS = [
    { route: "Schedule", icon: CalendarDays },
    { route: "PaymentHistory", icon: ReceiptIndianRupee },
    { route: "Statement", icon: FileText },
] as const;

export default function LoanDetailScreen({ navigation, route }: StackProps<"LoanDetail">) {
    const { loanId } = route.params;
    const { t } = useTranslation();
    const today = useToday();
    const nameOf = useLoanName();
    const query = useLoan(loanId);
    const ledger = useLedger(loanId);
    const instalments = useInstalments(loanId);
    useRefreshOnFocus(query.refetch);
    // The first screenful is painted before the cards below it are built.
    const showAll = useDeferredValue(true, false);

    const loan = query.data;
    const everything = together(query, ledger, instalments);
    if (!loan) {
        return (
            <DetailFrame title={t("loans.detail.title")}>
                <QueryPlaceholder query={query} />
            </DetailFrame>
        );
    }

    const standing = loanStanding(loan, today);
    const handleAskToClose = () =>
        navigation.navigate("NewRequest", { loanId, category: "nocClosure" });
    const handleAskAboutCredit = () =>
        navigation.navigate("NewRequest", { loanId, category: "paymentIssue" });

    return (
        <DetailFrame
            title={nameOf(loan).title}
            subtitle={loan.assetRef ?? undefined}
            onRefresh={everything.refetch}
            tray={
                isOpenLoan(loan) && (
                    <PayAction
                        loan={loan}
                        onPay={() => navigation.navigate("PayEmi", { loanId })}
                        onAskToClose={handleAskToClose}
                    />
                )
            }
        >
            <SavedDataNotice query={everything.data ? everything : query} />
            <BalanceCard loan={loan} standing={standing} />
            {loan.credit > 0 ? (
                <Notice
                    tone="success"
                    message={t("loans.detail.credit", { amount: formatRupees(loan.credit) })}
                    action={{
                        label: t("loans.detail.askAboutCredit"),
                        onPress: handleAskAboutCredit,
                    }}
                />
            ) : null}
            <LoanTiles loan={loan} standing={standing} />
            <View style={styles.links}>
                {LINKS.map(({ route, icon }) => (
                    <SettingsRow
                        key={route}
                        icon={icon}
                        label={t(`loans.links.${route}`)}
                        onPress={() => navigation.navigate(route, { loanId })}
                    />
                ))}
            </View>
            {showAll ? (
                <>
                    <OwedCard loan={loan} standing={standing} onAskToClose={handleAskToClose} />
                    <PaidCard loan={loan} />
                    <TermsCard loan={loan} />
                    {ledger.data && instalments.data ? (
                        <>
                            <BalanceChart
                                loan={loan}
                                curve={balanceCurve(
                                    loan,
                                    ledger.data.payments,
                                    instalments.data,
                                    today,
                                )}
                            />
                            <LoanHistory events={ledger.data.history} />
                        </>
                    ) : (
                        <>
                            <SectionHeading title={t("loans.history.title")} />
                            <QueryPlaceholder query={everything} />
                        </>
                    )}
                </>
            ) : null}
        </DetailFrame>
    );
}

const styles = StyleSheet.create({ links: { gap: space.sm } });
