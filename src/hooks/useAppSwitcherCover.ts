export function useAppSwitcherCover(): void {}
