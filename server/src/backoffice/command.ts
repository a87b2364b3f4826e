import { Command } from "commander";
import type { Desk } from "./desk";
import type { ImportOptions } from "./import/run";

/** Runs a job at a desk. A job that gives false has found faults, and has reported them. */
export type Runner = (job: (desk: Desk) => Promise<boolean | void>) => Promise<void>;

export function backOfficeCommand(run: Runner = runInThisProcess): Command {
    const command = new Command("backoffice").description(
        "work on the loan book: in DATABASE_URL, or else in the demo's DATA_DIR",
    );
    command
        .command("import")
        .description("load or sync the loan book from any of three CSV files")
        .option("--loans <file>", "loans and their borrowers")
        .option("--schedules <file>", "instalments")
        .option("--payments <file>", "cash, cheque, NACH and other payments")
        .option("--dry-run", "check the files against the book and write nothing")
        .action((options: ImportOptions) =>
            run(async (desk) => (await import("./import/run")).importBook(desk, options)),
        );
    return command;
}

async function runInThisProcess(job: Parameters<Runner>[0]): Promise<void> {
    await (await import("./process")).runJob(job);
}
