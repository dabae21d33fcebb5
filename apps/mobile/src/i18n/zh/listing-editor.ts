export const listingEditor = {
  name: '名字',
  photos: {
    label: '照片',
    emptyHint: '最多 {{limit}} 张。在自然光下平视拍摄效果最好。',
    editHint: '点按照片可调整顺序或移除。',
  },
  description: {
    label: '介绍',
    placeholder: '在哪里发现的？性格怎么样？适合怎样的家庭？',
    shortfall_one: '再写 {{count}} 个字即可发布',
    shortfall_other: '再写 {{count}} 个字即可发布',
  },
  summary: {
    point: '要点 {{position}}',
    placeholder: '例如：对小孩很友善',
    add: '添加要点',
  },
  location: {
    title: '宠物在哪里？',
    city: '城镇或地区',
    privacy: '其他人只会看到城镇和大概距离，不会看到确切位置。',
  },
  aboutTitle: '宠物资料',
  detailsTitle: '更多资料（选填）',
  age: {
    years: '年龄（岁）',
    months: '加月数',
    hint: '估计即可。',
    notWhole: '请填写整数，例如 1 岁 6 个月',
    tooOld: '最多 {{limit}} 岁',
  },
  breedPlaceholder: '例如：混种',
  coloursHint: '最多 {{limit}} 种。毛色有助于主人认出走失的宠物。',
  group: {
    label: '宠物数量',
    hint: '同一窝或形影不离的伙伴可以一起刊登。',
  },
  fee: {
    label: '领养费（RM）',
    hint: '不收费请留空。',
    invalid: '请输入不超过 {{limit}} 的金额',
  },
  missing: {
    message: '发布前还需要：{{items}}。',
    photo: '请至少添加一张照片',
    name: '请为宠物取个名字',
    species: '请选择种类',
    location: '请选择州属',
  },
  saveDraft: '保存草稿',
  saveChanges: '保存更改',
  publish: '发布',
  done: {
    save: '已保存{{name}}',
    publish: '{{name}}已发布，等待领养',
  },
  notOwner: {
    title: '这不是你刊登的信息',
    body: '请使用刊登这只宠物的账户登录后再编辑。',
  },
}
