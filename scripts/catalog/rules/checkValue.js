/** Like every check, returns an array of error messages that is empty on success. */
export const checkValue = (label, actual, expected) =>
  actual === expected
    ? []
    : [
        `${label}: expected ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`,
      ];
