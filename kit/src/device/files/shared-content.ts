export interface TextFile {
  /** With its extension, such as `earnings.csv`. */
  name: string;
  mimeType: 'text/csv' | 'application/json' | 'text/calendar';
  content: string;
}

export interface Link {
  title: string;
  url: string;
}
