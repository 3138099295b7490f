export const lovedOnes = {} as const;
