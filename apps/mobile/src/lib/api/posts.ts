import type { Page, Post, PostInput } from '@tiebeam/contracts';
import type { Cursor } from '../queryData';
import type { HttpClient } from './client';

export async function fetchFeedPage(api: HttpClient, cursor: Cursor): Promise<Page<Post>> {
  return (await api.get<Page<Post>>('/feed', { params: { cursor } })).data;
}

export async function fetchChapterPostPage(api: HttpClient, chapterId: string, cursor: Cursor): Promise<Page<Post>> {
  return (await api.get<Page<Post>>(`/chapters/${chapterId}/posts`, { params: { cursor } })).data;
}

export async function fetchPost(api: HttpClient, postId: string): Promise<Post> {
  return (await api.get<Post>(`/posts/${postId}`)).data;
}

export async function deletePost(api: HttpClient, postId: string): Promise<void> {
  await api.delete(`/posts/${postId}`);
}

function matchesInput(post: Post, input: PostInput): boolean {
  return (
    post.text === input.text &&
    post.photoKeys.join() === input.photoKeys.join() &&
    post.projectId === input.projectId &&
    post.chapterId === input.chapterId
  );
}

export async function createPost(api: HttpClient, input: PostInput): Promise<Post> {
  const { status, data: post } = await api.post<Post>('/posts', input);
  if (status === 201 || matchesInput(post, input)) return post;

  // An earlier attempt was stored and its response lost, and the draft has changed since, perhaps to a
  // narrower audience. Deleting that post frees the clientId.
  await deletePost(api, post.id);
  return (await api.post<Post>('/posts', input)).data;
}

export async function saveLike(api: HttpClient, postId: string, isLiked: boolean): Promise<void> {
  await api.request({ method: isLiked ? 'PUT' : 'DELETE', url: `/posts/${postId}/like` });
}
