import type { Localized } from '../../language';
import { defineRefusals } from '../common/refusal';

export const symbolRefusals = defineRefusals({
  quality_outside_limits: (
    first: Localized,
    fields: Record<string, Localized>,
  ) => ({ ...first, status: 422, fields }),
  symbol_exists: (symbolId: string, code: string) => ({
    status: 409,
    en: `${code} already defines these goods. Offer under it, where its followers and prices are.`,
    th: `มีรหัสสินค้า ${code} ที่ข้อกำหนดตรงกันอยู่แล้ว กรุณาใช้รหัสนั้น เพื่อให้ผู้ติดตามและราคาอยู่ที่เดียวกัน`,
    details: { symbolId, code },
  }),
  code_taken: (code: string, suggestedCode: string) => ({
    status: 409,
    en: `The code ${code} is taken. ${suggestedCode} is free.`,
    th: `รหัส ${code} มีผู้ใช้แล้ว รหัสที่ยังว่างคือ ${suggestedCode}`,
    field: 'code',
    details: { suggestedCode },
  }),
  symbol_retired: (code: string) => ({
    status: 409,
    en: `${code} is retired and takes no new offers. Choose another symbol.`,
    th: `รหัสสินค้า ${code} เลิกใช้แล้ว ประกาศขายใหม่ไม่ได้ กรุณาเลือกรหัสอื่น`,
  }),
  symbol_changed: () => ({
    status: 409,
    en: 'Someone revised this symbol meanwhile. Open it again to see the change.',
    th: 'มีผู้แก้ไขรหัสสินค้านี้ไปก่อนแล้ว กรุณาเปิดใหม่เพื่อดูฉบับล่าสุด',
  }),
  needs_new_symbol: (field: string) => ({
    status: 422,
    en: 'A revision keeps the form of the goods and the weight basis, so that prices stay comparable. Define a new symbol instead.',
    th: 'การแก้ไขเปลี่ยนชนิดสินค้าหรือวิธีคิดน้ำหนักไม่ได้ เพราะจะเทียบกับราคาเดิมไม่ได้ กรุณาสร้างรหัสสินค้าใหม่',
    field,
  }),
  goods_locked: (code: string, field: string) => ({
    status: 422,
    en: `${code} has been offered, so it must keep naming the same goods. Define a new symbol for other goods, or ask the market to correct a mistake.`,
    th: `รหัส ${code} เคยประกาศขายแล้ว จึงเปลี่ยนเป็นสินค้าอื่นไม่ได้ กรุณาสร้างรหัสใหม่ หรือแจ้งผู้ดูแลตลาดหากพิมพ์ผิด`,
    field,
  }),
  symbol_shared: (code: string) => ({
    status: 409,
    en: `Another cooperative has offered under ${code}, so only the market can revise it. Ask the market, or define a new symbol.`,
    th: `มีสหกรณ์อื่นใช้รหัส ${code} ประกาศขายแล้ว จึงแก้ไขได้เฉพาะผู้ดูแลตลาด กรุณาแจ้งผู้ดูแลตลาดหรือสร้างรหัสใหม่`,
  }),
  too_many_symbols: (most: number) => ({
    status: 409,
    en: `A cooperative can keep up to ${most} symbols. Ask the market to retire one that you no longer use.`,
    th: `สหกรณ์มีรหัสสินค้าได้ไม่เกิน ${most} รหัส กรุณาแจ้งผู้ดูแลตลาดให้เลิกใช้รหัสที่ไม่ได้ขายแล้ว`,
  }),
});
