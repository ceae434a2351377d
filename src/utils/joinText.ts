type OptionalText = string | false | null | undefined;

/** Joins the parts that are present for display on one line. */
export function joinForDisplay(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present for a screen reader, which pauses at each comma. */
export function joinForSpeech(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
