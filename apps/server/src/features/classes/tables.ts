export interface ClassTables {}
