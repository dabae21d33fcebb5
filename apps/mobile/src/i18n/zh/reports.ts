export const reports = {
  title: '寻宠招领',
}

export const reportErrors = {
  TIME_IN_FUTURE: '这个时间还没到。请选择看到它的时间。',
  REPORT_NOT_OPEN: '这则启事已结束。',
  SIGHTING_NEEDS_ACCOUNT: '请先登录再提交线索。',
}
