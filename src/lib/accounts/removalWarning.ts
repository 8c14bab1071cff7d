import { formatCount } from '@/lib/text';

/** The message of a dialog that removes accounts, led by the operations that would be lost. */
export function formatRemovalWarning(description: string, operationCount: number): string {
  if (operationCount === 0) return description;
  const verb = operationCount === 1 ? 'hasn’t' : 'haven’t';
  return `${formatCount(operationCount, 'change')} ${verb} reached Google and will be lost.\n\n${description}`;
}
