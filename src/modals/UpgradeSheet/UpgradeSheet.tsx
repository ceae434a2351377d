export function UpgradeSheet() {
  return null;
}
