// The built page declares each font in slices, and the last is the one that every screen needs. They are
// fetched from here, while the processor is busy and the link is free, and not beside the scripts.
const lastSlices = new Map([...document.fonts].map((slice) => [slice.family, slice]));
for (const slice of lastSlices.values()) slice.load().catch(() => undefined);

/** A browser draws in the system's face until ours arrives. */
export const useTypefaces = (): boolean => true;
