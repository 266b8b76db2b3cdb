// Browsers offer crypto.randomUUID only over HTTPS and on localhost, so not to a phone that opens --lan.
export { v4 as newId } from 'uuid';
