/** The built page declares its fonts, and draws in the system's face until they arrive. */
export const useTypefaces = (): boolean => true;
