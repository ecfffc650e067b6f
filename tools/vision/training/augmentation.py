"""Random augmentation of a whole batch."""

import math

import torch
from torch.nn import functional


def sample_uniform(count: int, minimum: float, maximum: float) -> torch.Tensor:
    return torch.empty(count).uniform_(minimum, maximum)


def crop_randomly(images: torch.Tensor, aspect_ratios: torch.Tensor, size: int) -> torch.Tensor:
    """Samples a flipped, rotated square of each stretched image and restores its aspect ratio."""
    count = len(images)
    side = sample_uniform(count, 0.3, 1).sqrt()
    distortion = sample_uniform(count, -0.12, 0.12).exp()
    width = (side * distortion / aspect_ratios.clamp(min=1)).clamp(max=1)
    height = (side / distortion * aspect_ratios.clamp(max=1)).clamp(max=1)
    quarter_turns = torch.randint(4, (count,)) * (torch.rand(count) < 0.4)
    angle = sample_uniform(count, -0.35, 0.35) + quarter_turns * math.pi / 2
    flip = torch.randint(2, (count,)) * 2 - 1
    offset_x = (1 - width) * sample_uniform(count, -0.75, 0.75)
    offset_y = (1 - height) * sample_uniform(count, -0.75, 0.75)
    transforms = torch.stack(
        [width * angle.cos() * flip, -width * angle.sin(), offset_x, height * angle.sin() * flip, height * angle.cos(), offset_y],
        dim=1,
    ).view(count, 2, 3)
    grid = functional.affine_grid(transforms, [count, 3, size, size], align_corners=False)
    return functional.grid_sample(images.float(), grid, padding_mode="reflection", align_corners=False).div_(255)


def jitter_colours(images: torch.Tensor) -> torch.Tensor:
    count = len(images)
    saturation, contrast, brightness = (sample_uniform(count, 0.72, 1.28).view(-1, 1, 1, 1) for _ in range(3))
    channel_gains = sample_uniform(count * 3, 0.94, 1.06).view(-1, 3, 1, 1)
    grey = images.mean(dim=1, keepdim=True)
    mean = grey.mean(dim=(2, 3), keepdim=True)
    return images.sub_(grey).mul_(saturation).add_(grey - mean).mul_(contrast).add_(mean).mul_(brightness * channel_gains).clamp_(0, 1)


def apply_cutmix(images: torch.Tensor, subjects: torch.Tensor) -> tuple[torch.Tensor, float]:
    """Pastes a patch from an image of the same subject, in place. Returns the source indexes and the patch's area share."""
    source_indexes = torch.arange(len(images))
    for subject in subjects.unique():
        indexes = (subjects == subject).nonzero().flatten()
        source_indexes[indexes] = indexes[torch.randperm(len(indexes))]
    size = images.size(-1)
    patch_size = int(size * sample_uniform(1, 0.3, 0.7).item())
    top, left = torch.randint(size - patch_size + 1, (2,)).tolist()
    rows, columns = slice(top, top + patch_size), slice(left, left + patch_size)
    images[:, :, rows, columns] = images[source_indexes, :, rows, columns]
    return source_indexes, (patch_size / size) ** 2


def shuffle_channels(images: torch.Tensor, is_selected: torch.Tensor) -> torch.Tensor:
    """Permutes the colour channels of the selected images, in place."""
    for index in is_selected.nonzero().flatten():
        images[index] = images[index, torch.randperm(3)]
    return images
