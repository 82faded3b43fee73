import { TEST_LOGINS } from '../logins';

// Every name here is invented.

export const COOPERATIVES = {
  rice: {
    email: TEST_LOGINS.riceSeller.email,
    name: 'Thung Ruang Thong Agricultural Cooperative',
    province: 'Roi Et',
    lat: 15.6097,
    lng: 103.8012,
    contactName: 'Boonmee Saengchan',
    phone: '043-500-101',
    address: '88 Moo 4, Suwannaphum, Roi Et 45130',
  },
  rubber: {
    email: TEST_LOGINS.rubberSeller.email,
    name: 'Khuan Saeng Dao Rubber Cooperative',
    province: 'Songkhla',
    lat: 7.1342,
    lng: 100.2561,
    contactName: 'Wanida Kaewmanee',
    phone: '074-500-102',
    address: '12 Moo 7, Rattaphum, Songkhla 90180',
  },
  plains: {
    email: 'plains@example.com',
    name: 'Lum Nam Sai Farmers’ Cooperative',
    province: 'Suphan Buri',
    lat: 14.6196,
    lng: 100.1447,
    contactName: 'Prasert Thongdee',
    phone: '035-500-103',
    address: '45 Moo 2, Si Prachan, Suphan Buri 72140',
  },
  north: {
    email: 'north@example.com',
    name: 'สหกรณ์การเกษตรดอยข้าวหอม',
    province: 'เชียงราย',
    lat: 19.5536,
    lng: 99.7405,
    contactName: 'คำปัน อินทะวงศ์',
    phone: '053-500-104',
    address: '9 หมู่ 11 อำเภอพาน จังหวัดเชียงราย 57120',
  },
  south: {
    email: 'south@example.com',
    name: 'Tapi Yang Ngam Growers’ Cooperative',
    province: 'Surat Thani',
    lat: 8.8003,
    lng: 99.3641,
    contactName: 'Suriya Phetcharat',
    phone: '077-500-105',
    address: '130 Moo 3, Ban Na San, Surat Thani 84120',
  },
};

export type CooperativeKey = keyof typeof COOPERATIVES;

/** Their staff have test logins, so their deliveries to people are left to a person. */
export const TEST_COOPERATIVES: readonly string[] = ['rice', 'rubber'];

const firm = (
  email: string,
  companyName: string,
  contactName: string,
  address: string,
): Firm => ({
  email,
  companyName,
  contactName,
  address,
});

export interface Firm {
  email: string;
  companyName: string;
  contactName: string;
  address: string;
}

export const BUYERS = {
  buyer: firm(
    TEST_LOGINS.buyer.email,
    'Siam Ruam Phon Trading Co., Ltd.',
    'Somchai Rattanakul',
    '444 Tha Ruea Road, Khlong Toei, Bangkok 10110',
  ),
  secondBuyer: firm(
    TEST_LOGINS.secondBuyer.email,
    'Laem Fa Export Co., Ltd.',
    'Malee Srisawat',
    '71 At Narong Road, Khlong Toei, Bangkok 10110',
  ),
  dealer: firm(
    'dealer@example.com',
    'Chok Anan Produce Ltd., Part.',
    'Anan Wongsa',
    '18 Rama III Road, Yan Nawa, Bangkok 10120',
  ),
  wholesaler: firm(
    'wholesaler@example.com',
    'บริษัท รุ่งอรุณพืชผล จำกัด',
    'อรุณี ใจมั่น',
    '205 ถนนสุนทรโกษา เขตคลองเตย กรุงเทพฯ 10110',
  ),
  processor: firm(
    'processor@example.com',
    'Dao Nuea Agro Industry Co., Ltd.',
    'Kittisak Boonma',
    '9 Kasem Rat Road, Khlong Toei, Bangkok 10110',
  ),
  exporter: firm(
    'exporter@example.com',
    'Golden Monsoon Commodities Co., Ltd.',
    'Naree Limthong',
    '300 Chuea Phloeng Road, Yan Nawa, Bangkok 10120',
  ),
};

export type BuyerKey = keyof typeof BUYERS;

export const APPLICANT = firm(
  TEST_LOGINS.pendingBuyer.email,
  'Na Mai Grain Co., Ltd.',
  'Thanawat Chaiyo',
  '56 Rama IV Road, Khlong Toei, Bangkok 10110',
);

export const ENQUIRY = {
  name: 'Khamla Phommachanh',
  organisation: 'Bolaven Highland Growers’ Union',
  country: 'Laos',
  commodities: 'Coffee, cassava',
  message:
    'We are fourteen cooperatives around Pakse. What would it take to run our own weekly auctions?',
  contact: 'khamla@example.com',
};
