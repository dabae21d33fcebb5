export const sync = {
  status: {
    waiting: '等待发送',
    sending: '正在发送',
    refused: '需要处理',
  },
  kinds: {
    listing: '领养信息',
    report: '寻宠启事',
    sighting: '目击线索',
    showcase: '宠物档案',
    favourite: '收藏',
  },
  editItem: '编辑{{title}}未发送的更改',
  discardItem: '放弃{{title}}未发送的更改',
  discardBody: '“{{title}}”尚未发送的内容将从此设备删除。',
  refusedToast: '“{{title}}”未能保存。{{reason}}',
  storageFailed: '无法保存到此设备。请清理存储空间后再试。',
  conflict: {
    body: '你开始编辑后，这项内容已在另一台设备上被修改。要保留哪个版本？',
    keepMine: '使用我的版本',
    keepTheirs: '保留另一个版本',
  },
  restored: {
    body: '已为你保留上次填写的内容。',
    startOver: '重新开始',
    confirmTitle: '要重新开始吗？',
    confirmBody: '已填写但尚未保存的内容将被清除。',
  },
  photosPending: '照片仍在添加中，请稍后再试。',
  favourite: {
    add: '加入收藏',
    remove: '取消收藏',
  },
  banner: {
    waiting: '{{total}} 项未发送',
    refused_one: '{{count}} 项需要处理',
    refused_other: '{{count}} 项需要处理',
  },
  unsent: {
    title: '未发送的更改',
    body: '这些内容已保存在此设备上。打开 Pulang 且有网络时会自动发送。',
    sendNow: '立即发送',
    emptyTitle: '已全部发送',
    emptyBody: '没有网络时保存的内容会在这里等候，恢复连接后发送。',
  },
  signOut: {
    title: '要退出并放弃未发送的内容吗？',
    body_one: '有 {{count}} 项更改尚未发送。退出后将从此设备删除。',
    body_other: '有 {{count}} 项更改尚未发送。退出后将从此设备删除。',
    confirm: '仍要退出',
    cancel: '保持登录',
  },
}
