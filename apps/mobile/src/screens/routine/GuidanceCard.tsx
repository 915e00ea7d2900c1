export function GuidanceCard() {
  return null;
}
