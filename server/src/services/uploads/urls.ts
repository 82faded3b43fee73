export { getUploadId as idOfUpload } from '@kwian/core/contract/services/uploads';
