export const reports = {
  map: {
    title: '地图',
    zoomIn: '放大',
    zoomOut: '缩小',
    cluster: '这里有 {{total}} 个标记',
    near: '{{place}} 附近',
    tapHint: '点按地图可移动标记',
    locating: '正在定位…',
    chooseTown: '选择城镇',
  },
}

export const reportErrors = {
  TIME_IN_FUTURE: '这个时间还没到。请选择看到它的时间。',
  REPORT_NOT_OPEN: '这则启事已结束。',
  SIGHTING_NEEDS_ACCOUNT: '请先登录再提交线索。',
}
