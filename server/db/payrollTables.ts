export interface PayrollTables {}
