import { checkRecording } from './checkRecording';
import { getSkipReason, readRecordings } from './recordings';

async function checkDirectory(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('Usage: npm run check:recordings -- <directory>');
  const counts = { passed: 0, failed: 0, skipped: 0 };
  for (const recording of readRecordings(directory)) {
    const skipReason = getSkipReason(recording);
    const [outcome, detail] = skipReason
      ? (['skipped', skipReason] as const)
      : await checkRecording(recording).then(
          (summary) => ['passed', summary] as const,
          (error) => ['failed', String(error)] as const,
        );
    counts[outcome] += 1;
    console.log(`${outcome.padEnd(8)}${recording.file}: ${detail}`);
  }
  console.log(`${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`);
  if (counts.failed > 0 || counts.passed === 0) process.exitCode = 1;
}

checkDirectory(process.argv[2]).catch((error) => {
  console.error(String(error));
  process.exitCode = 1;
});
