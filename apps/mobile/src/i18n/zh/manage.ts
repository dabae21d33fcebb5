export const manage = {
  sections: {
    content: '内容',
    shop: '商店',
    team: '团队',
  },
  conflict: {
    title: '其他人已修改了内容',
    body: '内容在你打开后被修改过。现在保存，会用你的版本覆盖对方的版本。',
    overwrite: '保存我的版本',
  },
  guides: {
    title: '指南',
    summary: '撰写和翻译指南',
  },
  news: {
    title: '新闻',
    summary: '订阅源与文章',
  },
  products: {
    title: '商品',
    summary: '价格、库存与捐款',
  },
  orders: {
    title: '订单',
    summary: '打包、发货与导出',
  },
  audit: {
    title: '操作日志',
    summary: '审核决定与角色变更',
  },
  places: {
    title: '地点',
    summary: '名录里的兽医与宠物店',
    add: '添加地点',
    edit: '编辑地点',
    emptyBody: '可以在这里添加。服务器运营者也可以一次导入全国的资料。',
    type: '类型',
    name: '名称',
    phone: '电话',
    phoneHint: '选填。多个号码请用斜线分隔。',
    pin: '位置',
    coordinates: '坐标',
    coordinatesHint: '在上方设定图钉，或从地图应用粘贴：3.1412, 101.6865',
    address: '地址',
    city: '城镇',
    hoursHint:
      '选填。例如：Mo-Fr 09:00-13:00,14:00-18:00; Sa 09:00-13:00; PH off。全天候营业请填 24/7。',
    delete: '删除地点',
    deleteTitle: '删除这个地点？',
    deleteBody: '它会从名录中移除，之后的导入也不会把它加回来。',
  },
  roles: {
    title: '角色',
    summary: '管理员与审核员',
    address: '电邮或手机号码',
    addressHint: '对方用来登录 Pulang 的那一个。',
    role: '角色',
    add: '加入团队',
    addTitle: '添加成员',
    added: '{{name}} 已加入团队',
    confirmTitle: '更改 {{name}} 的角色？',
    names: {
      member: '会员',
      moderator: '审核员',
      admin: '管理员',
    },
    descriptions: {
      member: '会员保留账户，但不能再审核或管理。',
      moderator: '审核员处理被举报的内容，可以隐藏或恢复。',
      admin: '管理员可以审核，也能更改“管理”里的一切，包括角色。',
    },
    actions: {
      member: '移出团队',
      moderator: '设为审核员',
      admin: '设为管理员',
    },
  },
}
