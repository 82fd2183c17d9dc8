/** Like every check, returns an array of error messages that is empty on success. */
export function checkValue(label, actual, expected) {
  return actual === expected
    ? []
    : [
        `${label}: expected ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`,
      ];
}
