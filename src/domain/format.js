import dayjs from 'dayjs';

export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatMegabytes = bytes => (bytes / 1e6).toFixed(1);

export const formatFileSize = bytes => {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatMegabytes(bytes)} MB`;
};

export const formatDate = date => dayjs(date).format('D MMMM YYYY');
