import {
  type Firm,
  type FirmInput,
  foldName,
  haveDifferentTaxNumbers,
  type MergedFirm,
  type ParsedFirmName,
  parseFirmName,
} from '@kulis/domain';

interface Spelling extends Pick<ParsedFirmName, 'companyType'> {
  firm: Firm;
}

/** Finds the firm of a row without scanning all firms. It returns the objects that it was given. */
export class FirmIndex {
  private readonly firmsByFoldedName = new Map<string, Firm>();
  private readonly spellingsByKey = new Map<string, Spelling[]>();

  constructor(firms: Firm[], mergedFirms: MergedFirm[]) {
    const firmsById = new Map(firms.map(firm => [firm.id, firm]));
    // A firm's own name is added last, and so replaces a merged firm's.
    for (const { name, targetFirmId } of mergedFirms) {
      this.addName(name, firmsById.get(targetFirmId) as Firm);
    }
    for (const firm of firms) {
      this.addName(firm.name, firm);
    }
  }

  addName(name: string, firm: Firm): void {
    const { key, companyType } = parseFirmName(name);
    const spellings = this.spellingsByKey.get(key) ?? [];
    spellings.push({ firm, companyType });
    this.spellingsByKey.set(key, spellings);
    this.firmsByFoldedName.set(foldName(name), firm);
  }

  /** Returns the firm with the input's name, or else those with another spelling that can be the same legal entity. */
  findFirms(input: FirmInput): Firm[] {
    const namedFirm = this.firmsByFoldedName.get(foldName(input.name));
    if (namedFirm) {
      return [namedFirm];
    }
    const { key, companyType } = parseFirmName(input.name);
    const spellings = (this.spellingsByKey.get(key) ?? []).filter(
      ({ firm }) => !haveDifferentTaxNumbers(firm, input),
    );
    const taxMatch = spellings.find(({ firm }) => firm.taxNo && input.taxNo);
    if (taxMatch) {
      return [taxMatch.firm];
    }
    const firms = spellings
      .filter(
        spelling =>
          !companyType || (spelling.companyType ?? companyType) === companyType,
      )
      .map(({ firm }) => firm);
    return [...new Set(firms)];
  }
}
