export const MemoryDetailScreen = (): null => null;
