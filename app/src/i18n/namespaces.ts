export { saleDetailStrings as saleDetail } from '../features/sales/detailStrings';
export { salesStrings as sales } from '../features/sales/strings';
export { sessionStrings as session } from '../features/session/strings';
export { syncStatusStrings as syncStatus } from '../features/syncStatus/strings';
export { commonStrings as common } from './commonStrings';
export { errorStrings as errors } from './errorStrings';
export { fieldErrorStrings as fieldErrors } from './fieldErrorStrings';
