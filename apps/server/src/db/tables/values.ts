// Times are milliseconds since 1970, prices are minor units, and lists are joined by commas.
export type Flag = number;
