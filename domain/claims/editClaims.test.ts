import { assertForSeeds } from '../../test/support/assertProperty';
import {
  buildClaim,
  buildClaims,
  buildLine,
  DEFAULT_MEMBER_IDS,
  markClaimRemoved,
} from '../../test/support/builders';
import { formatUnits } from '../../test/support/claimUnits';
import { buildRandomClaims, createRandom } from '../../test/support/randomTrip';
import { findClaimIdsToDeleteOnEdit, findClaimsDroppedByEdit } from './editClaims';
import { replayClaims } from './replayClaims';
import { getSplitGroupId } from './splitGroupId';

function editQuantity(oldQty, newQty, claims) {
  const billData = { lines: [buildLine({ qty: oldQty })], claims };
  const newLine = buildLine({ qty: newQty, amount: 4200 });
  const deletedIds = findClaimIdsToDeleteOnEdit(billData, [newLine]);
  const keptClaims = claims.filter(claim => !deletedIds.includes(claim.id));
  return {
    keptClaims,
    droppedClaims: findClaimsDroppedByEdit(billData, [newLine]),
    lineClaims: replayClaims(newLine, keptClaims),
  };
}

test('editing a price keeps the claims', () => {
  const claims = buildClaims(['alex', 'mia']);
  expect(editQuantity(2, 2, claims).keptClaims).toEqual(claims);
});

test('deleting a line drops its counted claims', () => {
  const [counted, removed] = buildClaims(['alex', 'mia']);
  const billData = { lines: [buildLine()], claims: [counted, markClaimRemoved(removed)] };
  expect(findClaimsDroppedByEdit(billData, [])).toEqual([counted]);
});

test.each([
  [3, 2, ['sam']],
  [3, 1, ['mia', 'sam']],
  [1, 2, ['sam']],
  [1, 3, []],
])('changing the quantity from %d to %d drops %j', (oldQty, newQty, expected) => {
  const { droppedClaims } = editQuantity(oldQty, newQty, buildClaims(['alex', 'mia', 'sam']));
  expect(droppedClaims.map(claim => claim.memberId)).toEqual(expected);
});

test('a shared line shrinks without dropping anyone', () => {
  const splitGroupId = getSplitGroupId('line', 'line-1', 1);
  const { lineClaims } = editQuantity(
    3,
    1,
    buildClaims(['alex', 'mia'], { splitGroupId, units: 3 }),
  );
  expect(formatUnits(lineClaims)).toEqual({ alex: '1/2', mia: '1/2' });
});

test('raising the quantity does not revive a refused claim', () => {
  const { lineClaims } = editQuantity(2, 3, buildClaims(['alex', 'mia', 'sam']));
  expect(formatUnits(lineClaims)).toEqual({ alex: '1/1', mia: '1/1' });
});

test('raising the quantity charges one unit to a member added twice to a single item', () => {
  const { lineClaims } = editQuantity(1, 3, buildClaims(['mia', 'mia']));
  expect(formatUnits(lineClaims)).toEqual({ mia: '1/1' });
});

test('a removed claim displaces no counted claim under a lower quantity', () => {
  const [first, second, third] = [buildClaim(), ...buildClaims(['mia', 'sam'])];
  const { lineClaims } = editQuantity(3, 2, [markClaimRemoved(first), second, third]);
  expect(lineClaims.countedClaims).toEqual([second, third]);
});

describe('random edits', () => {
  function applyRandomEdit(seed) {
    const random = createRandom(seed);
    const line = buildLine({ qty: random.nextInteger(1, 5) });
    const newQty = random.pickItem([1, 2, 3, 4, 5].filter(qty => qty !== line.qty));
    const claims = buildRandomClaims(random, [line], DEFAULT_MEMBER_IDS, 8);
    return { before: replayClaims(line, claims), ...editQuantity(line.qty, newQty, claims) };
  }

  test('every kept claim counts both before and after', () => {
    assertForSeeds(seed => {
      const { before, keptClaims, lineClaims } = applyRandomEdit(seed);
      const uncountedClaims = keptClaims.filter(
        claim => !before.countedClaims.includes(claim) || !lineClaims.countedClaims.includes(claim),
      );
      expect(uncountedClaims).toEqual([]);
    }, 300);
  });

  test('nobody leaves a line without being named in the warning', () => {
    assertForSeeds(seed => {
      const { before, droppedClaims, lineClaims } = applyRandomEdit(seed);
      const toMemberIds = items => new Set(items.map(item => item.memberId));
      expect(toMemberIds([...lineClaims.claimers, ...droppedClaims])).toEqual(
        toMemberIds(before.claimers),
      );
    }, 300);
  });
});
