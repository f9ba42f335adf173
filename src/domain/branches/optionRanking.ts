import type { BranchNode, TimelineOption } from '@/domain/timeline/types';

/** An empty or partly priced option has an understated cost, so it is never ranked as the cheapest. */
export function isFullyPriced(option: TimelineOption): boolean {
  return option.items.length > 0 && option.missingCount === 0;
}

/** Returns the fully priced options that share the lowest cost. */
export function listCheapestOptions(node: BranchNode): TimelineOption[] {
  const pricedOptions = node.options.filter(isFullyPriced);
  const lowestMinor = Math.min(...pricedOptions.map(({ costMinor }) => costMinor));
  return pricedOptions.filter(({ costMinor }) => costMinor === lowestMinor);
}

/** The badge needs a more expensive, fully priced option to compare with. */
export function hasCheapestBadge(node: BranchNode, option: TimelineOption): boolean {
  return (
    listCheapestOptions(node).includes(option) &&
    node.options.some((other) => isFullyPriced(other) && other.costMinor > option.costMinor)
  );
}

/** Returns undefined if nobody has voted or the lead is tied. */
export function findMostVotedOption(node: BranchNode): TimelineOption | undefined {
  const highestCount = Math.max(...node.options.map(({ voters }) => voters.length));
  const leaders = node.options.filter(({ voters }) => voters.length === highestCount);
  return highestCount > 0 && leaders.length === 1 ? leaders[0] : undefined;
}
