export { draftTaskFromText } from '@daymark/domain';
