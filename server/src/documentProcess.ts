import { serveDocuments } from './platform/documents/serveDocuments';

serveDocuments([]);
