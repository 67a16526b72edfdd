export function useIncomingLinks(): void {
  // STUB(people)
}
