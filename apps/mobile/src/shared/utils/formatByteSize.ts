const KILOBYTE = { name: 'KB', sizeBytes: 1024 };
const MEGABYTE = { name: 'MB', sizeBytes: 1024 ** 2 };
const GIGABYTE = { name: 'GB', sizeBytes: 1024 ** 3 };

type ByteUnit = typeof KILOBYTE;

/** "840 KB", "2.5 MB", "18 MB" or "1.2 GB". */
export function formatByteSize(sizeBytes: number): string {
  const unit = selectUnit(sizeBytes);
  return `${formatAmount(sizeBytes, unit)} ${unit.name}`;
}

/** "11 of 18 MB", in the unit of `totalBytes`. */
export function formatByteProgress(transferredBytes: number, totalBytes: number): string {
  const amount = formatAmount(Math.min(transferredBytes, totalBytes), selectUnit(totalBytes));
  return `${amount} of ${formatByteSize(totalBytes)}`;
}

function selectUnit(sizeBytes: number): ByteUnit {
  if (sizeBytes >= GIGABYTE.sizeBytes) return GIGABYTE;
  return sizeBytes < MEGABYTE.sizeBytes ? KILOBYTE : MEGABYTE;
}

/** Rounds up, so that a size just above a limit never reads as equal to it. */
function formatAmount(sizeBytes: number, unit: ByteUnit): string {
  const amount = sizeBytes / unit.sizeBytes;
  const hasDecimal = unit !== KILOBYTE && amount < 10;
  return (hasDecimal ? Math.ceil(amount * 10) / 10 : Math.ceil(amount)).toLocaleString();
}
