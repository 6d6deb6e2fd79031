export { NoMatchingPackage } from './components/NoMatchingPackage';
export { PackageControls } from './components/PackageControls';
export { PackageDetail } from './components/PackageDetail';
export { ALL_PACKAGES, arrangePackages } from './utils/packageFilter';
export type { PackageFilter } from './utils/packageFilter';
export { packageSummary } from './utils/packageSummary';
