export interface GameTables {}
