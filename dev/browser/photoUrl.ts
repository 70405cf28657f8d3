export const photoUrl = (id: string, form: 'thumbnail' | 'full' | 'original') =>
  `/dev/photos/${encodeURIComponent(id)}/${form}`;
