import type { Localized } from '../rules/language';
import { groupDigits } from '../rules/won';
import { invalidInput, Refusal, tooLarge } from './common';

export interface RowError {
  /** As the spreadsheet numbers it, from 1. */
  row: number;
  detail: Localized;
}

const LISTED = 100;

export function rowsRefused(errors: RowError[]): Refusal {
  const count = groupDigits(errors.length);
  const sentence = {
    en: `Nothing was saved. The file has ${count} ${errors.length === 1 ? 'problem' : 'problems'} to fix.`,
    ko: `저장하지 않았어요. 파일에 고칠 곳이 ${count}개 있어요.`,
  };
  return new Refusal(400, 'invalid_input', sentence, {
    errors: [...errors].sort((a, b) => a.row - b.row).slice(0, LISTED),
  });
}

export const tooManyRows = (max: number) =>
  tooLarge({
    en: `A file can have up to ${groupDigits(max)} rows. Split it and send each part.`,
    ko: `파일은 ${groupDigits(max)}행까지 올릴 수 있어요. 나눠서 올려 주세요.`,
  });

export const notASheet = () =>
  invalidInput({
    en: 'We could not read that file. Save it as xlsx or CSV, without a password.',
    ko: '파일을 읽을 수 없어요. 암호 없이 xlsx나 CSV로 저장해 주세요.',
  });

export const severalSheets = () =>
  invalidInput({
    en: 'More than one sheet of this workbook lists products. Send one sheet at a time.',
    ko: '상품이 있는 시트가 여러 개예요. 한 번에 한 시트씩 올려 주세요.',
  });

export const rowProblems = {
  missingColumns: (names: Localized) => ({
    en: `The header row lacks: ${names.en}.`,
    ko: `머리글 행에 필요한 열이 없어요: ${names.ko}`,
  }),
  columnTwice: (name: Localized) => ({
    en: `Two columns mean "${name.en}". Remove one.`,
    ko: `'${name.ko}' 열이 두 개예요. 하나를 지워 주세요.`,
  }),
  noProducts: { en: 'There are no products under the header row.', ko: '머리글 아래에 상품이 없어요.' },
  openQuote: {
    en: 'A quotation mark is not closed, or stands inside a quoted cell without being doubled.',
    ko: '따옴표가 닫히지 않았거나, 칸 안의 따옴표를 두 번 쓰지 않았어요.',
  },
  extraCells: {
    en: 'This row has more cells than the header. Put quotation marks around a value with a comma, such as "25,000".',
    ko: '머리글보다 칸이 많아요. "25,000"처럼 쉼표가 든 값은 따옴표로 감싸 주세요.',
  },
  garbled: {
    en: 'Some characters are damaged. Save the file again as xlsx or UTF-8 CSV.',
    ko: '깨진 글자가 있어요. xlsx나 UTF-8 CSV로 다시 저장해 주세요.',
  },
  notWhole: (value: string) => ({
    en: `"${value}" is not clearly a whole number. Write it like 25000 or 25,000.`,
    ko: `'${value}'은(는) 정수로 읽을 수 없어요. 25000이나 25,000처럼 적어 주세요.`,
  }),
  notYesOrNo: (value: string) => ({
    en: `Write Y or N, not "${value}".`,
    ko: `'${value}' 대신 Y나 N을 적어 주세요.`,
  }),
  notText: (value: string) => ({
    en: `The spreadsheet turned this into a number or a date (${value}). Format the column as text and type it again.`,
    ko: `스프레드시트가 숫자나 날짜(${value})로 바꿨어요. 열 서식을 텍스트로 바꾼 뒤 다시 입력해 주세요.`,
  }),
  lostZeros: (sku: string) => ({
    en: `This looks like the SKU ${sku} without its zeros. Format the column as text and type it again.`,
    ko: `상품코드 ${sku}에서 앞의 0이 빠진 것 같아요. 열 서식을 텍스트로 바꾼 뒤 다시 입력해 주세요.`,
  }),
  differsFromRow: (row: number) => ({
    en: `It differs from row ${row}, which has the same SKU.`,
    ko: `상품코드가 같은 ${row}행과 값이 달라요.`,
  }),
  repeatsRow: (row: number) => ({
    en: `Row ${row} has the same SKU. Rows may share one only when each names a different option.`,
    ko: `${row}행과 상품코드가 같아요. 옵션이 서로 다를 때만 같은 코드를 쓸 수 있어요.`,
  }),
  firstOptions: {
    en: 'This product is sold without options. Add its first option in the product editor, since its stock must be counted again.',
    ko: '옵션 없이 판매 중인 상품이에요. 재고를 다시 세어야 하니 첫 옵션은 상품 편집에서 추가해 주세요.',
  },
  extraWithoutOption: { en: 'An extra price needs an option.', ko: '추가금액을 쓰려면 옵션이 있어야 해요.' },
  tooManyOptions: (max: number) => ({
    en: `A product can have up to ${max} options.`,
    ko: `옵션은 상품당 ${max}개까지예요.`,
  }),
};
