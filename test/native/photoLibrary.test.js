import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';
import { photoLibrary } from '../../device/scan/photoLibrary';

jest.mock('expo-media-library', () => {
    class Query {}
    for (const methodName of ['eq', 'gte', 'orderBy', 'offset', 'limit', 'album']) {
        Query.prototype[methodName] = jest.fn().mockReturnThis();
    }
    Query.prototype.exeForMetadata = jest.fn(async () => []);

    class Album {
        static getAll = jest.fn();
        constructor(id) {
            this.id = id;
        }
    }
    return {
        Album,
        Query,
        AssetField: { CREATION_TIME: 'creationTime', MODIFICATION_TIME: 'modificationTime', MEDIA_TYPE: 'mediaType' },
        MediaType: { IMAGE: 'image' },
        getPermissionsAsync: jest.fn(),
        presentPermissionsPicker: jest.fn(),
        requestPermissionsAsync: jest.fn(async () => ({ status: 'denied', accessPrivileges: 'none' })),
    };
});

const FIRST_PAGE = { savedSinceAt: 1_800_000_000_000, offset: 0, limit: 500 };
const query = MediaLibrary.Query.prototype;

afterEach(() => jest.clearAllMocks());

test.each([
    [{ status: 'granted', accessPrivileges: 'all' }, 'granted'],
    [{ status: 'granted', accessPrivileges: 'limited' }, 'limited'],
    [{ status: 'denied', accessPrivileges: 'none' }, 'denied'],
    [{ status: 'undetermined', accessPrivileges: 'none' }, 'undetermined'],
])('maps the permission %j to "%s"', async (permission, expectedAccess) => {
    MediaLibrary.getPermissionsAsync.mockResolvedValue(permission);

    expect(await photoLibrary.getAccess()).toBe(expectedAccess);
});

test('requests read access to photos only', async () => {
    await photoLibrary.requestAccess();

    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
});

test('presents the limited picker for photos only', async () => {
    await photoLibrary.presentLimitedPicker();

    expect(MediaLibrary.presentPermissionsPicker).toHaveBeenCalledWith(['photo']);
});

test.each([
    ['ios', 'creationTime'],
    ['android', 'modificationTime'],
])('on %s, filters by %s', async (platform, expectedField) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await photoLibrary.listPhotos(FIRST_PAGE);

    expect(query.gte).toHaveBeenCalledWith(expectedField, FIRST_PAGE.savedSinceAt);
});

test('passes an album to the query as an Album object', async () => {
    await photoLibrary.listPhotos({ ...FIRST_PAGE, albumId: '42' });

    expect(query.album.mock.calls).toStrictEqual([[new MediaLibrary.Album('42')]]);
});

test('converts metadata rows to photos', async () => {
    query.exeForMetadata.mockResolvedValueOnce([{ id: 'ph://1', filename: 'a.jpg', width: 990, height: null }]);

    const photos = await photoLibrary.listPhotos(FIRST_PAGE);

    expect(photos).toEqual([{ assetId: 'ph://1', fileName: 'a.jpg', width: 990, height: null }]);
});

test('lists albums with their titles', async () => {
    MediaLibrary.getPermissionsAsync.mockResolvedValue({ status: 'granted', accessPrivileges: 'all' });
    MediaLibrary.Album.getAll.mockResolvedValue([{ id: '42', getTitle: async () => 'K PLUS' }]);

    expect(await photoLibrary.listAlbums()).toEqual([{ id: '42', title: 'K PLUS' }]);
});

test('lists no albums with limited access, where iOS rejects the call', async () => {
    MediaLibrary.getPermissionsAsync.mockResolvedValue({ status: 'granted', accessPrivileges: 'limited' });
    MediaLibrary.Album.getAll.mockRejectedValue(new Error('Unable to grant permissions'));

    expect(await photoLibrary.listAlbums()).toEqual([]);
});
