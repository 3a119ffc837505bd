import { runCommand } from '../runCommand';
import { FAULT_CHECKS } from './farm/faultChecks';
import { PACING_CHECKS } from './farm/pacingChecks';
import { PUBLISHED_RESULT_CHECKS } from './farm/publishedResultChecks';
import { ISLAND_CHECKS } from './island/islandChecks';
import type { ValidationCheck } from './validationCheck';

const CHECKS: ValidationCheck[] = [...PACING_CHECKS, ...PUBLISHED_RESULT_CHECKS, ...FAULT_CHECKS, ...ISLAND_CHECKS];

/** Prints the check's results and returns true when all of them pass. */
function runCheck(check: ValidationCheck): boolean {
  console.log(`${check.name} (expected: ${check.expected})`);
  const results = check.run();
  for (const { subject, measured, isPassed } of results)
    console.log(`  ${isPassed ? 'pass' : 'FAIL'}  ${subject}: ${measured}`);
  return results.every(({ isPassed }) => isPassed);
}

/** The arguments, if any, select the checks whose names contain one of them. */
runCommand(async () => {
  const filters = process.argv.slice(2).map((filter) => filter.toLowerCase());
  const checks = CHECKS.filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => name.toLowerCase().includes(filter)),
  );
  if (checks.length === 0) throw new Error(`No check's name contains "${filters.join('" or "')}"`);
  const failedChecks = checks.filter((check) => !runCheck(check));
  if (failedChecks.length > 0)
    throw new Error(
      `${failedChecks.length} of ${checks.length} checks failed: ${failedChecks.map(({ name }) => name).join('; ')}`,
    );
  console.log(`All ${checks.length} checks passed.`);
});
