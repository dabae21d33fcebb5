export const notifications = {
  title: '通知',
  settings: '通知设置',
  unread: '新',
  dismiss: '关闭通知',
  emptyTitle: '暂无通知',
  emptyBody: '咨询、走失宠物提醒和订单动态会显示在这里。',
}
