export const imports = {}

export const importErrors = {
  TABLE_TOO_LARGE: '这个工作簿太大，无法打开。请把动物资料复制到新文件后再试。',
  TABLE_TOO_MANY_ROWS: '每个文件最多 5,000 只动物。请拆分后分别导入。',
  TABLE_UNREADABLE: '无法读取这个文件。请另存为不带密码的 CSV 或 .xlsx。',
  TABLE_EMPTY: '这个文件的列名下面没有动物资料。',
  TABLE_MISPLACED_QUOTE: '有一个引号（"）没有闭合。请修正后再试。',
  TABLE_COLUMNS_MISSING: '请选择哪一列是名字或编号。',
}
