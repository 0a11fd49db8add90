import { MAX_MEMBERS_PER_TRIP } from '../limits';

/** An exact non-negative ratio in lowest terms. */
export interface Fraction {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

/** 1½ is `{ whole: 1, numerator: 1, denominator: 2 }`. An integer has `numerator` 0. */
export interface MixedNumber {
  whole: number;
  numerator: number;
  denominator: number;
}

/** 1/1, 1/2, 1/3 and so on. Nearly every claim needs one, and BigInts are slow to allocate. */
const UNIT_FRACTIONS = Array.from({ length: MAX_MEMBERS_PER_TRIP }, (_, index) => ({
  numerator: 1n,
  denominator: BigInt(index + 1),
}));

function findGreatestCommonDivisor(left: bigint, right: bigint): bigint {
  return right === 0n ? left : findGreatestCommonDivisor(right, left % right);
}

function reduceFraction(numerator: bigint, denominator: bigint): Fraction {
  const divisor = findGreatestCommonDivisor(numerator, denominator);
  return { numerator: numerator / divisor, denominator: denominator / divisor };
}

export function createFraction(numerator: number | bigint, denominator: number | bigint): Fraction {
  if (numerator < 0 || denominator <= 0) {
    throw new RangeError(`fraction ${numerator}/${denominator} is negative or undefined`);
  }
  const unitFraction = numerator === 1 ? UNIT_FRACTIONS[Number(denominator) - 1] : undefined;
  return unitFraction ?? reduceFraction(BigInt(numerator), BigInt(denominator));
}

export const ZERO = createFraction(0, 1);
export const ONE = createFraction(1, 1);

export function addFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(
    left.numerator * right.denominator + right.numerator * left.denominator,
    left.denominator * right.denominator,
  );
}

/** For display only: a term above 2^53 loses precision. */
export function toMixedNumber({ numerator, denominator }: Fraction): MixedNumber {
  return {
    whole: Number(numerator / denominator),
    numerator: Number(numerator % denominator),
    denominator: Number(denominator),
  };
}
