import { z } from 'zod';

import { idSchema, nameSchema, occurredAtSchema } from '../common/fields';
import { pageQuerySchema } from '../common/pagination';
import { expectedValuesSchema } from '../common/recordChanges';
import { foldName } from '../common/text';
import { saleHeaderSchema, type SaleState } from '../sales/sales';

/** firmId is null while a new firm is only on a phone. */
export type FirmReference = Pick<SaleState, 'firmId' | 'firmName'>;

/** A project has no record: it is the sales of one firm whose project names fold alike. */
export type ProjectReference = FirmReference & Pick<SaleState, 'projectName'>;

/** A project as its latest rental describes it. id is that sale's. */
export const projectSchema = saleHeaderSchema.pick({
  id: true,
  saleNumber: true,
  version: true,
  firmId: true,
  firmName: true,
  projectName: true,
  contactName: true,
  deliveryAddress: true,
  deliveryDate: true,
  warehouseId: true,
});
export type Project = z.output<typeof projectSchema>;

export const projectListQuerySchema = pageQuerySchema.extend({
  firmId: idSchema.optional(),
});
export type ProjectListQuery = z.output<typeof projectListQuerySchema>;

export const projectChangesSchema = z.object({
  projectName: nameSchema,
  occurredAt: occurredAtSchema,
  /** With false, the name of a project that the firm had before occurredAt is rejected instead of joining the two. */
  isJoinAllowed: z.boolean().optional(),
  expectedValues: expectedValuesSchema,
});
export type ProjectChanges = z.output<typeof projectChangesSchema>;

/** Groups sales by project. It has the firm's unique name instead of its id, which a new firm lacks. */
export function getProjectKey({
  firmName,
  projectName,
}: Omit<ProjectReference, 'firmId'>): string {
  return `${foldName(firmName)}\n${foldName(projectName)}`;
}

function isSameName(left: string, right: string): boolean {
  return left === right || foldName(left) === foldName(right);
}

export function isSameFirm(left: FirmReference, right: FirmReference): boolean {
  return left.firmId && right.firmId
    ? left.firmId === right.firmId
    : isSameName(left.firmName, right.firmName);
}

export function isSameProject(
  left: ProjectReference,
  right: ProjectReference,
): boolean {
  return (
    isSameFirm(left, right) && isSameName(left.projectName, right.projectName)
  );
}

/** Sorts from the first sale entered to the last. A sale without a number is the last. */
export function compareSaleNumbers(
  left: Pick<SaleState, 'saleNumber'>,
  right: Pick<SaleState, 'saleNumber'>,
): number {
  return (
    (left.saleNumber ?? Number.MAX_SAFE_INTEGER) -
    (right.saleNumber ?? Number.MAX_SAFE_INTEGER)
  );
}

/** Sorts a project's sales from the first delivery to the last, on screens and on paper. */
export function compareDeliveries(left: SaleState, right: SaleState): number {
  return (
    Date.parse(left.deliveryDate) - Date.parse(right.deliveryDate) ||
    compareSaleNumbers(left, right)
  );
}
