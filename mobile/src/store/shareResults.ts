import { replaceEqualDeep } from '@tanstack/react-query';

/** Wraps `computeResult` so that each part of a result that equals the previous result keeps its identity. */
export function shareResults<Arguments extends unknown[], Result>(
  computeResult: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let previousResult: Result | undefined;
  return (...args) => {
    const result = replaceEqualDeep(previousResult, computeResult(...args));
    previousResult = result;
    return result;
  };
}
