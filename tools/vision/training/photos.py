"""Lists and decodes the training photos. The test directories are never read."""

import zlib
from dataclasses import dataclass
from pathlib import Path

import numpy
import torch
from PIL import Image, ImageOps

from labels import get_label_indexes

HOLDOUT_PERCENT = 7


@dataclass
class Photo:
    path: Path
    label_indexes: tuple[int, int, int]

    @property
    def is_holdout(self) -> bool:
        """Depends only on `<class directory>/<file name>`, so other tools can derive the same split."""
        return zlib.crc32(f"{self.path.parent.name}/{self.path.name}".encode()) % 100 < HOLDOUT_PERCENT


def list_photos(photo_directory: Path, excluded_datasets: list[str]) -> list[Photo]:
    photos = []
    for path in sorted(photo_directory.glob("*/train/*/*")):
        label_indexes = get_label_indexes(path.parent.name)
        if label_indexes is not None and path.parents[2].name not in excluded_datasets:
            photos.append(Photo(path, label_indexes))
    return photos


def load_images(photos: list[Photo]) -> list[Image.Image]:
    return [Image.open(photo.path).convert("RGB") for photo in photos]


def stack_images(images: list[Image.Image]) -> torch.Tensor:
    """Returns an NCHW tensor in channels-last memory order, with values from 0 to 1."""
    return torch.from_numpy(numpy.stack([numpy.asarray(image) for image in images])).permute(0, 3, 1, 2).float().div_(255)


def load_centre_squares(photos: list[Photo], size: int) -> torch.Tensor:
    return stack_images([ImageOps.fit(image, (size, size), Image.LANCZOS) for image in load_images(photos)])
