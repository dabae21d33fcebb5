import { createTranslator } from './translator'

export const translateAssistant = createTranslator({
  en: {
    'tip.blurred': 'Your pet is not quite sharp. Tap the eyes to focus and hold the phone still.',
    'tip.dark': 'The photo is dark. Try daylight, near a window or outdoors in the shade.',
    'tip.overexposed': 'The light is too harsh. Move out of direct sun and turn off the flash.',
    'tip.distant': 'Move closer, so that your pet fills more of the frame.',
    'tip.offCentre': 'Put your pet nearer the middle of the frame.',
    'tip.cluttered': 'The background is busy. A plain wall or blanket makes your pet stand out.',
    'showcase.title': 'Meet {{name}}',
    'showcase.birthday': 'Born {{date}}',
  },
  ms: {
    'tip.blurred':
      'Haiwan anda kurang jelas. Ketik matanya untuk fokus dan pegang telefon dengan stabil.',
    'tip.dark': 'Foto ini gelap. Cuba cahaya siang, dekat tingkap atau di tempat teduh di luar.',
    'tip.overexposed': 'Cahaya terlalu terang. Elakkan matahari terik dan matikan denyar.',
    'tip.distant': 'Dekati haiwan anda supaya ia memenuhi lebih banyak ruang foto.',
    'tip.offCentre': 'Letakkan haiwan anda lebih dekat ke tengah foto.',
    'tip.cluttered':
      'Latar belakang agak serabut. Dinding atau selimut kosong lebih menyerlahkan haiwan anda.',
    'showcase.title': 'Kenali {{name}}',
    'showcase.birthday': 'Lahir {{date}}',
  },
  zh: {
    'tip.blurred': '宠物不够清晰。点按眼睛对焦，并拿稳手机。',
    'tip.dark': '照片偏暗。试试在窗边或户外阴凉处用自然光拍摄。',
    'tip.overexposed': '光线太强。请避开直射阳光并关闭闪光灯。',
    'tip.distant': '靠近一点，让宠物占据更多画面。',
    'tip.offCentre': '让宠物更靠近画面中央。',
    'tip.cluttered': '背景有些杂乱。素色的墙或毯子能让宠物更突出。',
    'showcase.title': '来认识{{name}}',
    'showcase.birthday': '{{date}}出生',
  },
})
