export const CREATE_SEARCH_TABLES: string[] = [];
