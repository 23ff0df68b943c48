/** The rows of a list that one query returns. */
export interface PageRange {
  offset: number;
  limit: number;
}
