import type { Firm, Warehouse } from '@kulis/domain';
import {
  type DraftHandlers,
  getDraftFields,
  parseRecordId,
} from '@kulis/app/src/storage/draftHandler';

export const directoryDraftHandlers: DraftHandlers = {
  warehouseForm([keyPart], draft) {
    const warehouseId = parseRecordId(keyPart);
    return {
      labelKey: warehouseId
        ? 'directory:warehouse.edit'
        : 'directory:warehouse.new',
      route: { name: 'WarehouseForm', params: { warehouseId } },
      subject: getDraftFields<Warehouse>(draft).name,
    };
  },
  firmForm([keyPart], draft) {
    const firmId = parseRecordId(keyPart);
    return {
      labelKey: firmId ? 'directory:firm.edit' : 'directory:firm.new',
      route: { name: 'FirmForm', params: { firmId } },
      subject: getDraftFields<Firm>(draft).name,
    };
  },
};
