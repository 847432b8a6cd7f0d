import { COLORS } from '../colors';
import type { Labels } from '../labels';
import { buildBox, buildSignature } from './graphics';
import { type Block, buildRow, buildSpacer, buildStack } from './layout';
import { buildTextBlock } from './salePdf';
import { buildText, TEXT_STYLES } from './text';

const BOX_GAP = 18;
const FIELD_GAP = 11;
const FIELD_LABEL_WIDTH = 48;
const BLANK_SIGNATURE_HEIGHT = 32;
const DRAWN_SIGNATURE_HEIGHT = 84;

export interface SigningParty {
  caption: string;
  companyName: string | null;
  /** An absent field is left blank for a pen. */
  fullName?: string;
  dateText?: string;
  signaturePath?: string;
}

function buildField(label: string, value: Block): Block {
  return buildRow([
    {
      block: buildText(`${label}:`, TEXT_STYLES.detail),
      width: FIELD_LABEL_WIDTH,
    },
    { block: value },
  ]);
}

function buildSignatureBox(
  { fullName = '', dateText = '', signaturePath }: SigningParty,
  signatureHeight: number,
  labels: Labels,
): Block {
  const valueStyle = { size: TEXT_STYLES.detail.size };
  const fields = [
    buildField(labels.fullName, buildText(fullName, valueStyle)),
    buildField(labels.date, buildText(dateText, valueStyle)),
    buildField(
      labels.signature,
      signaturePath
        ? buildSignature(signaturePath, signatureHeight)
        : buildSpacer(signatureHeight),
    ),
  ];
  return buildBox(buildStack(fields, FIELD_GAP), 'white', COLORS.secondaryText);
}

export function buildSignatureBoxes(
  parties: SigningParty[],
  labels: Labels,
): Block {
  const signatureHeight = parties.some(party => party.signaturePath)
    ? DRAWN_SIGNATURE_HEIGHT
    : BLANK_SIGNATURE_HEIGHT;
  const captions = parties.map(({ caption, companyName }) => ({
    block: buildTextBlock({ caption, headline: companyName, lines: [] }),
  }));
  const boxes = parties.map(party => ({
    block: buildSignatureBox(party, signatureHeight, labels),
  }));
  return buildStack([buildRow(captions, BOX_GAP), buildRow(boxes, BOX_GAP)], 5);
}
