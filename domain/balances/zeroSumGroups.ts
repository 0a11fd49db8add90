/* eslint no-bitwise: "off" -- Subsets of balances are bit masks. */

/** The exact search visits 2^n subsets. */
const MAX_EXACT_BALANCE_COUNT = 16;

export interface MemberBalance {
  memberId: string;
  amount: number;
}

function getLowestBit(mask: number): number {
  return mask & -mask;
}

function isSubset(subset: number, mask: number): boolean {
  return (subset & mask) === subset;
}

function addIfMinimal(knownSubsets: number[], subset: number): void {
  if (!knownSubsets.some(knownSubset => isSubset(knownSubset, subset))) {
    knownSubsets.push(subset);
  }
}

/** Returns the zero-sum subsets of `balances` that contain no smaller one, by their lowest bit. */
function findZeroSumSubsets(balances: readonly MemberBalance[]): Map<number, number[]> {
  const subsetsByLowestBit = new Map<number, number[]>();
  // Float64Array holds safe integers exactly.
  const sums = new Float64Array(1 << balances.length);
  balances.forEach(({ amount }, index) => {
    const bit = 1 << index;
    subsetsByLowestBit.set(bit, []);
    for (let subset = bit; subset < 2 * bit; subset += 1) {
      sums[subset] = (sums[subset - bit] ?? 0) + amount;
      if (sums[subset] === 0) {
        const knownSubsets = subsetsByLowestBit.get(getLowestBit(subset)) ?? [];
        addIfMinimal(knownSubsets, subset);
      }
    }
  });
  return subsetsByLowestBit;
}

/** Partitions `balances` into the largest possible number of zero-sum groups. */
function searchPartition(balances: readonly MemberBalance[]): MemberBalance[][] {
  const subsetsByLowestBit = findZeroSumSubsets(balances);
  const partitionsByMask = new Map<number, number[]>([[0, []]]);

  function partitionMask(mask: number): number[] {
    const cachedPartition = partitionsByMask.get(mask);
    if (cachedPartition) {
      return cachedPartition;
    }
    let bestPartition = [mask];
    // Some group holds the first balance of `mask`, so trying those groups covers every partition.
    for (const subset of subsetsByLowestBit.get(getLowestBit(mask)) ?? []) {
      if (isSubset(subset, mask)) {
        const otherGroups = partitionMask(mask ^ subset);
        if (otherGroups.length + 1 > bestPartition.length) {
          bestPartition = [subset, ...otherGroups];
        }
      }
    }
    partitionsByMask.set(mask, bestPartition);
    return bestPartition;
  }

  return partitionMask((1 << balances.length) - 1).map(subset =>
    balances.filter((_, index) => subset & (1 << index)),
  );
}

/**
 * Partitions non-zero `balances` that sum to zero into groups that each sum to zero. A group of n
 * settles in n − 1 transfers, so the most groups give the fewest transfers.
 */
export function findZeroSumGroups(balances: readonly MemberBalance[]): MemberBalance[][] {
  // Two opposite balances form a group in some optimal partition, so they need no search.
  const pairs: MemberBalance[][] = [];
  const unpaired: MemberBalance[] = [];
  for (const balance of balances) {
    const oppositeIndex = unpaired.findIndex(other => other.amount === -balance.amount);
    if (oppositeIndex === -1) {
      unpaired.push(balance);
    } else {
      pairs.push([...unpaired.splice(oppositeIndex, 1), balance]);
    }
  }
  const groups =
    unpaired.length <= MAX_EXACT_BALANCE_COUNT ? searchPartition(unpaired) : [unpaired];
  return [...pairs, ...groups];
}
