export const photo = {
  camera: {
    pick: { en: 'Take photo', th: 'ถ่ายรูป' },
    denied: {
      en: 'Kwian needs the camera to take this photo. Allow it in settings, or choose from the gallery.',
      th: 'แอปต้องใช้กล้องเพื่อถ่ายรูปนี้ กรุณาอนุญาตในการตั้งค่า หรือเลือกจากคลังรูป',
    },
    unavailable: {
      en: 'The camera did not open. Choose from the gallery instead.',
      th: 'เปิดกล้องไม่ได้ กรุณาเลือกจากคลังรูปแทน',
    },
  },
  gallery: {
    pick: { en: 'Choose from gallery', th: 'เลือกจากคลังรูป' },
    denied: {
      en: 'Kwian needs access to your photos to attach one. Allow it in settings, or use the camera.',
      th: 'แอปต้องเข้าถึงคลังรูปเพื่อแนบรูป กรุณาอนุญาตในการตั้งค่า หรือใช้กล้องถ่าย',
    },
    unavailable: {
      en: 'The gallery did not open. Use the camera instead.',
      th: 'เปิดคลังรูปไม่ได้ กรุณาใช้กล้องถ่ายแทน',
    },
  },
  retake: { en: 'Retake', th: 'เปลี่ยนรูป' },
  unreadable: {
    en: 'A file could not be read as a photo. Replace it with another.',
    th: 'มีไฟล์ที่เปิดเป็นรูปไม่ได้ กรุณาเปลี่ยนเป็นรูปอื่น',
  },
  unsent: { en: 'The photo was not sent', th: 'ส่งรูปไม่สำเร็จ' },
  resend: { en: 'Send it again', th: 'ส่งรูปอีกครั้ง' },
  notLoaded: { en: 'Photo not loaded', th: 'โหลดรูปไม่ได้' },
  position: {
    en: 'Photo {{number}} of {{total}}',
    th: 'รูปที่ {{number}} จาก {{total}}',
  },
  remove: { en: 'Remove photo {{number}}', th: 'นำรูปที่ {{number}} ออก' },
  enlarge: { en: 'Enlarge {{label}}', th: 'ขยายดู{{label}}' },
  previous: { en: 'Previous photo', th: 'รูปก่อนหน้า' },
  next: { en: 'Next photo', th: 'รูปถัดไป' },
  zoomIn: { en: 'Zoom in', th: 'ซูมเข้า' },
  zoomOut: { en: 'Zoom out', th: 'ซูมออก' },
  rotate: { en: 'Rotate', th: 'หมุนรูป' },
  status: {
    preparing: { en: 'Preparing', th: 'กำลังเตรียม' },
    waiting: { en: 'Waiting', th: 'รอส่ง' },
    uploading: { en: 'Sending {{percent}}%', th: 'กำลังส่ง {{percent}}%' },
    failed: { en: 'Not sent', th: 'ส่งไม่สำเร็จ' },
  },
  pending: {
    sending: {
      en: 'Sending photos: {{total}} to go',
      th: 'กำลังส่งรูป เหลืออีก {{total}} รูป',
    },
    offline: {
      en: 'Photos saved, awaiting a signal: {{total}}',
      th: 'เก็บ {{total}} รูปไว้ในเครื่องแล้ว รอสัญญาณเพื่อส่งรูป',
    },
    failed: {
      en: 'Photos not sent yet: {{total}}',
      th: 'ยังส่งไม่สำเร็จ {{total}} รูป',
    },
    retry: { en: 'Try again', th: 'ลองอีกครั้ง' },
    omit: { en: 'Leave them out', th: 'ไม่แนบรูปเหล่านี้' },
    omitQuestion: {
      en: 'Leave out the unsent photos?',
      th: 'ไม่แนบรูปที่ยังส่งไม่สำเร็จใช่ไหม',
    },
    omitMessage: {
      en: 'They are deleted from this form, which you can then send without them.',
      th: 'รูปเหล่านี้จะถูกลบออกจากแบบฟอร์ม แล้วคุณจึงกดส่งต่อได้',
    },
    omitConfirm: { en: 'Delete these photos', th: 'ลบรูปเหล่านี้' },
  },
} as const;
