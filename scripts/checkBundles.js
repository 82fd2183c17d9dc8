// Usage: npm run build, which exports to dist/ and then runs this check.
import {measureBundles} from './bundles/measureBundles';
import {formatBundleSize, validateBundle} from './bundles/validateBundle';

const bundles = measureBundles('dist');

for (const {assetBytes, assetCount, bytecodeBytes, platform} of bundles) {
  console.log(
    `${platform}: ${formatBundleSize(bytecodeBytes)} of bytecode, ${formatBundleSize(assetBytes)} in ${assetCount} assets`,
  );
}

const errors = bundles.flatMap(validateBundle);
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
}
