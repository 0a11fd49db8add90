/** An exact non-negative ratio in lowest terms. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

/** 1½ is `{ whole: 1, numerator: 1, denominator: 2 }`. An integer has `numerator` 0. */
export interface MixedNumber {
  whole: number;
  numerator: number;
  denominator: number;
}

function findGreatestCommonDivisor(left: bigint, right: bigint): bigint {
  return right === 0n ? left : findGreatestCommonDivisor(right, left % right);
}

function reduceFraction(numerator: bigint, denominator: bigint): Fraction {
  if (numerator === 1n) {
    return { numerator, denominator };
  }
  const divisor = findGreatestCommonDivisor(numerator, denominator);
  return { numerator: numerator / divisor, denominator: denominator / divisor };
}

export function createFraction(numerator: number | bigint, denominator: number | bigint): Fraction {
  if (numerator < 0 || denominator <= 0) {
    throw new RangeError(`fraction ${numerator}/${denominator} is negative or undefined`);
  }
  return reduceFraction(BigInt(numerator), BigInt(denominator));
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
